/** Every `{ topic, name, url }` that a health or research claim cites. */
export const SOURCES = {
  // Withdrawal and recovery
  nhsTimeline: {
    topic: 'First hours and days without smoke',
    name: 'NHS Better Health',
    url: 'https://quitnow.smokefree.nhs.uk/Home/',
  },
  acsTimeline: {
    topic: 'Health in the years after smoking',
    name: 'American Cancer Society',
    url: 'https://www.cancer.org/cancer/risk-prevention/tobacco/benefits-of-quitting-smoking-over-time.html',
  },
  nicotineClearance: {
    topic: 'How fast nicotine leaves the body',
    name: 'Tobacco addiction chapter, Taylor & Francis',
    url: 'https://www.taylorfrancis.com/chapters/tobacco-smoking-everyday-drug-addiction-ilana-belle-glass/10.4324/9781315542355-26',
  },
  withdrawalCourse: {
    topic: 'When withdrawal peaks and fades',
    name: 'Nicotine withdrawal review, PubMed',
    url: 'https://pubmed.ncbi.nlm.nih.gov/25638335/',
  },
  withdrawalSymptoms: {
    topic: 'Common withdrawal symptoms',
    name: 'Nicotine & Tobacco Research',
    url: 'https://pubmed.ncbi.nlm.nih.gov/17365764/',
  },
  vapeWithdrawal: {
    topic: 'Withdrawal from vaping',
    name: 'Nicotine & Tobacco Research',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC7171279',
  },
  sleep: {
    topic: 'Sleep after quitting',
    name: 'Sleep study, PubMed',
    url: 'https://pubmed.ncbi.nlm.nih.gov/24797355/',
  },
  relapseCurve: {
    topic: 'When relapse is most likely',
    name: 'Relapse review, PubMed',
    url: 'https://pubmed.ncbi.nlm.nih.gov/14678060/',
  },
  oralLesions: {
    topic: 'How the mouth heals',
    name: 'Journal of the American Dental Association',
    url: 'https://pubmed.ncbi.nlm.nih.gov/10422398/',
  },
  taste: {
    topic: 'Taste after smoking',
    name: 'Tobacco Induced Diseases',
    url: 'https://tobaccoinduceddiseases.biomedcentral.com/articles/10.1186/s12971-017-0120-4',
  },
  receptors: {
    topic: 'Nicotine receptors in the brain',
    name: 'Archives of General Psychiatry',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC2796827',
  },
  mood: {
    topic: 'Mood after quitting',
    name: 'The BMJ',
    url: 'https://www.bmj.com/content/348/bmj.g1151.abstract',
  },
  caffeine: {
    topic: 'Caffeine after smoking',
    name: 'Caffeine study, Addictive Behaviors',
    url: 'https://pubmed.ncbi.nlm.nih.gov/9022872/',
  },
  heartRate: {
    topic: 'Pouches and heart rate',
    name: 'Frontiers in Pharmacology',
    url: 'https://frontiersin.org/articles/10.3389/fphar.2024.1392027/full',
  },
  bloodPressure: {
    topic: 'Blood pressure after quitting',
    name: 'Harm Reduction Journal',
    url: 'https://doi.org/10.1186/s12954-025-01195-y',
  },
  vapingAirways: {
    topic: 'Vaping and the airways',
    name: 'Vaping review, PubMed Central',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC7850161',
  },
  pouchLesions: {
    topic: 'Pouches and the mouth',
    name: 'Pouch research, PubMed Central',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC11297755',
  },
  gumRecession: {
    topic: 'Snus and the gums',
    name: 'Snus research, PubMed',
    url: 'https://pubmed.ncbi.nlm.nih.gov/36799465/',
  },

  // Cravings and lapses
  ifThenPlans: {
    topic: 'If-then plans',
    name: 'If-then plan review, Health Psychology',
    url: 'https://research.manchester.ac.uk/en/publications/beyond-planning-a-meta-analysis-of-implementation-intentions-to-s',
  },
  urgeForecast: {
    topic: 'How people predict their cravings',
    name: 'Craving study, PubMed Central',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC2640932',
  },
  exercise: {
    topic: 'Exercise and cravings',
    name: 'Exercise review, Psychopharmacology',
    url: 'https://link.springer.com/article/10.1007/s00213-014-3450-4',
  },
  isometrics: {
    topic: 'Muscle tensing and cravings',
    name: 'Exercise study, Addiction',
    url: 'https://pubmed.ncbi.nlm.nih.gov/19563567/',
  },
  pacedBreathing: {
    topic: 'Breathing and cravings',
    name: 'Breathing study, Psychopharmacology',
    url: 'https://link.springer.com/article/10.1007/s00213-012-2876-9',
  },
  reappraisal: {
    topic: 'Rethinking a craving',
    name: 'Craving study, PubMed',
    url: 'https://pubmed.ncbi.nlm.nih.gov/19748191/',
  },
  lapses: {
    topic: 'Slips and relapse',
    name: 'Tobacco in Australia',
    url: 'https://www.tobaccoinaustralia.org.au/chapter-7-cessation/7-8-how-can-relapse-be-prevented',
  },

  // Safety and medication
  vapingToSmoking: {
    topic: 'Stopping vaping without smoking',
    name: 'NCSCT',
    url: 'https://www.ncsct.co.uk/publications/Support_stop_vaping',
  },
  drugInteractions: {
    topic: 'Smoking and other medicines',
    name: 'NHS Specialist Pharmacy Service',
    url: 'https://sps.nhs.uk/articles/managing-specific-interactions-with-smoking',
  },
  combinedReplacement: {
    topic: 'Nicotine replacement',
    name: 'Cochrane',
    url: 'https://swiss.cochrane.org/news/new-cochrane-review-help-people-quit-smoking',
  },
  vapingTreatment: {
    topic: 'Medication for quitting vaping',
    name: 'Cochrane',
    url: 'https://www.cochrane.org/evidence/CD016058_what-are-best-ways-help-people-stop-vaping-nicotine-and-do-they-have-any-unwanted-effects',
  },
  pregnancy: {
    topic: 'Nicotine in pregnancy',
    name: 'CDC',
    url: 'https://cdc.gov/maternal-infant-health/pregnancy-substance-abuse/e-cigarettes.html',
  },
  poisoning: {
    topic: 'Nicotine poisoning',
    name: 'Iowa Poison Control',
    url: 'https://www.iowapoison.org/prevention/common-types-of-poisoning/tobacco-nicotine',
  },
  quitMedicines: {
    topic: 'Medication for quitting smoking',
    name: 'Evidently Cochrane',
    url: 'https://www.evidentlycochrane.net/medicines-help-smokers-quit-long-term-finds-cochrane-overview-of-reviews/',
  },
};
