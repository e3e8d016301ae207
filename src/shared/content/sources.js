/** Every `{ name, url }` that a health or research claim cites. */
export const SOURCES = {
  // Withdrawal and recovery
  nhsTimeline: { name: 'NHS Better Health', url: 'https://quitnow.smokefree.nhs.uk/Home/' },
  acsTimeline: {
    name: 'American Cancer Society',
    url: 'https://www.cancer.org/cancer/risk-prevention/tobacco/benefits-of-quitting-smoking-over-time.html',
  },
  nicotineClearance: {
    name: 'Tobacco addiction chapter, Taylor & Francis',
    url: 'https://www.taylorfrancis.com/chapters/tobacco-smoking-everyday-drug-addiction-ilana-belle-glass/10.4324/9781315542355-26',
  },
  withdrawalCourse: {
    name: 'Nicotine withdrawal review, PubMed',
    url: 'https://pubmed.ncbi.nlm.nih.gov/25638335/',
  },
  withdrawalSymptoms: {
    name: 'Nicotine & Tobacco Research',
    url: 'https://pubmed.ncbi.nlm.nih.gov/17365764/',
  },
  vapeWithdrawal: {
    name: 'Nicotine & Tobacco Research',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC7171279',
  },
  sleep: { name: 'Sleep study, PubMed', url: 'https://pubmed.ncbi.nlm.nih.gov/24797355/' },
  relapseCurve: {
    name: 'Relapse review, PubMed',
    url: 'https://pubmed.ncbi.nlm.nih.gov/14678060/',
  },
  oralLesions: {
    name: 'Journal of the American Dental Association',
    url: 'https://pubmed.ncbi.nlm.nih.gov/10422398/',
  },
  taste: {
    name: 'Tobacco Induced Diseases',
    url: 'https://tobaccoinduceddiseases.biomedcentral.com/articles/10.1186/s12971-017-0120-4',
  },
  receptors: {
    name: 'Archives of General Psychiatry',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC2796827',
  },
  mood: { name: 'The BMJ', url: 'https://www.bmj.com/content/348/bmj.g1151.abstract' },
  caffeine: {
    name: 'Caffeine study, Addictive Behaviors',
    url: 'https://pubmed.ncbi.nlm.nih.gov/9022872/',
  },
  heartRate: {
    name: 'Frontiers in Pharmacology',
    url: 'https://frontiersin.org/articles/10.3389/fphar.2024.1392027/full',
  },
  bloodPressure: {
    name: 'Harm Reduction Journal',
    url: 'https://doi.org/10.1186/s12954-025-01195-y',
  },
  vapingAirways: {
    name: 'Vaping review, PubMed Central',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC7850161',
  },
  pouchLesions: {
    name: 'Pouch research, PubMed Central',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC11297755',
  },
  gumRecession: { name: 'Snus research, PubMed', url: 'https://pubmed.ncbi.nlm.nih.gov/36799465/' },

  // Cravings and lapses
  ifThenPlans: {
    name: 'If-then plan review, Health Psychology',
    url: 'https://research.manchester.ac.uk/en/publications/beyond-planning-a-meta-analysis-of-implementation-intentions-to-s',
  },
  urgeForecast: {
    name: 'Craving study, PubMed Central',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC2640932',
  },
  exercise: {
    name: 'Exercise review, Psychopharmacology',
    url: 'https://link.springer.com/article/10.1007/s00213-014-3450-4',
  },
  isometrics: {
    name: 'Exercise study, Addiction',
    url: 'https://pubmed.ncbi.nlm.nih.gov/19563567/',
  },
  pacedBreathing: {
    name: 'Breathing study, Psychopharmacology',
    url: 'https://link.springer.com/article/10.1007/s00213-012-2876-9',
  },
  reappraisal: { name: 'Craving study, PubMed', url: 'https://pubmed.ncbi.nlm.nih.gov/19748191/' },
  lapses: {
    name: 'Tobacco in Australia',
    url: 'https://www.tobaccoinaustralia.org.au/chapter-7-cessation/7-8-how-can-relapse-be-prevented',
  },

  // Safety and medication
  vapingToSmoking: {
    name: 'NCSCT',
    url: 'https://www.ncsct.co.uk/publications/Support_stop_vaping',
  },
  drugInteractions: {
    name: 'NHS Specialist Pharmacy Service',
    url: 'https://sps.nhs.uk/articles/managing-specific-interactions-with-smoking',
  },
  combinedReplacement: {
    name: 'Cochrane',
    url: 'https://swiss.cochrane.org/news/new-cochrane-review-help-people-quit-smoking',
  },
  vapingTreatment: {
    name: 'Cochrane',
    url: 'https://www.cochrane.org/evidence/CD016058_what-are-best-ways-help-people-stop-vaping-nicotine-and-do-they-have-any-unwanted-effects',
  },
  pregnancy: {
    name: 'CDC',
    url: 'https://cdc.gov/maternal-infant-health/pregnancy-substance-abuse/e-cigarettes.html',
  },
  poisoning: {
    name: 'Iowa Poison Control',
    url: 'https://www.iowapoison.org/prevention/common-types-of-poisoning/tobacco-nicotine',
  },
  quitMedicines: {
    name: 'Evidently Cochrane',
    url: 'https://www.evidentlycochrane.net/medicines-help-smokers-quit-long-term-finds-cochrane-overview-of-reviews/',
  },
};
