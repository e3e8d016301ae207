export const SOURCES = {
  nhsTimeline: { name: 'NHS Better Health', url: 'https://quitnow.smokefree.nhs.uk/Home/' },
  acsTimeline: {
    name: 'American Cancer Society',
    url: 'https://www.cancer.org/cancer/risk-prevention/tobacco/benefits-of-quitting-smoking-over-time.html',
  },
  nicotineClearance: {
    name: 'Handbook of Experimental Pharmacology',
    url: 'https://pubmed.ncbi.nlm.nih.gov/19184645/',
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
};
