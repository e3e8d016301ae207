// A helpline has a `name` and, optionally, a `description` that replaces the default of its kind.
// It may have a `website`, and a `phoneNumber` only with a `source` from its operator, a government
// or a health body. A crisis line without a `phoneNumber` has a sourced `emergencyPhoneNumber`, so
// that there is something to call offline.

const SAMARITANS = { name: 'Samaritans', phoneNumber: '116 123' };
const CALL_OR_CHAT_DESCRIPTION =
  'If you feel hopeless or think about suicide, someone will listen. Call, or chat on their website.';

/** Applies to every country that is not listed. 'ZZ' is the CLDR code of an unknown region. */
export const FALLBACK_HELPLINE_COUNTRY = {
  code: 'ZZ',
  name: 'Another country',
  quitline: {
    name: 'A doctor or pharmacist',
    description:
      'They can help you make a plan and point you to a local quitline. Your health ministry’s website may list one too.',
  },
  crisisLine: {
    name: 'A local crisis line',
    description:
      'If you feel hopeless or think about suicide, search for “crisis line” and your country, or ask someone you trust to stay with you. If it can’t wait, 112 works on most mobile networks.',
    emergencyPhoneNumber: '112',
    source: {
      name: 'Better Health Channel',
      url: 'https://www.betterhealth.vic.gov.au/health/ServicesAndSupport/calling-triple-zero-000',
    },
  },
};

export const HELPLINE_COUNTRIES = [
  {
    code: 'AU',
    name: 'Australia',
    quitline: {
      name: 'Quitline',
      phoneNumber: '13 7848',
      source: {
        name: 'Quit',
        url: 'https://quit.org.au/articles/quitline-can-help-you-get-back-track',
      },
    },
    crisisLine: {
      name: 'Lifeline',
      phoneNumber: '13 11 14',
      source: {
        name: 'Lifeline',
        url: 'https://lifelineh2h.org.au/get-help/telephone-crisis-support/faqs/',
      },
    },
  },
  {
    code: 'CA',
    name: 'Canada',
    quitline: {
      name: 'Canada’s quitline',
      phoneNumber: '1-866-366-3667',
      source: {
        name: 'MyHealth Alberta',
        url: 'https://myhealth.alberta.ca/health/Pages/conditions.aspx?hwid=aa153314',
      },
    },
    crisisLine: {
      name: 'Suicide Crisis Helpline',
      phoneNumber: '988',
      source: {
        name: 'Canadian Mental Health Association',
        url: 'https://cmhakelowna.com/blog/canadas-9-8-8-suicide-crisis-helpline-launches',
      },
    },
  },
  {
    code: 'DK',
    name: 'Denmark',
    quitline: {
      name: 'Stoplinien',
      description:
        'Denmark’s quitline offers free advice by phone. Search for its name or ask a pharmacy for the current number.',
    },
    crisisLine: {
      name: 'Livslinien',
      description:
        'If you feel hopeless or think about suicide, someone will listen. The number and opening hours are on their website.',
      website: { name: 'livslinien.dk', url: 'https://www.livslinien.dk/' },
      emergencyPhoneNumber: '112',
      source: {
        name: 'Life in Denmark',
        url: 'https://lifeindenmark.borger.dk/pages/Emergencies.aspx',
      },
    },
  },
  {
    code: 'DE',
    name: 'Germany',
    quitline: {
      name: 'Rauchfrei',
      description:
        'Germany’s federal quit service offers free advice by phone. The current number is on its website.',
      website: { name: 'rauchfrei-info.de', url: 'https://rauchfrei-info.de/' },
    },
    crisisLine: {
      name: 'TelefonSeelsorge',
      description: CALL_OR_CHAT_DESCRIPTION,
      phoneNumber: '0800/111 0 111',
      website: { name: 'telefonseelsorge.de', url: 'https://www.telefonseelsorge.de/' },
      source: {
        name: 'TelefonSeelsorge Düren',
        url: 'https://www.telefonseelsorge-dueren.de/details-2333/woche-fuer-das-leben-suizidpraevention.html',
      },
    },
  },
  {
    code: 'IE',
    name: 'Ireland',
    quitline: {
      name: 'HSE Quit',
      phoneNumber: '1800 201 203',
      source: {
        name: 'HSE',
        url: 'https://hsehealthandwellbeingnews.com/stop-smoking-services-free-stop-smoking-medications/',
      },
    },
    crisisLine: {
      ...SAMARITANS,
      source: {
        name: 'Oireachtas',
        url: 'https://www.oireachtas.ie/en/debates/question/2013-12-10/505/',
      },
    },
  },
  {
    code: 'NZ',
    name: 'New Zealand',
    quitline: {
      name: 'Quitline',
      phoneNumber: '0800 778 778',
      source: {
        name: 'Health New Zealand',
        url: 'https://tewhatuora.govt.nz/corporate-information/news-and-updates/make-may-the-month-to-stop-smoking-the-theme-of-world-smokefree-month/',
      },
    },
    crisisLine: {
      name: 'Need to talk?',
      phoneNumber: '1737',
      source: {
        name: 'Ministry of Health',
        url: 'https://www.health.govt.nz/news-media/news-items/phone-counselling-service-busy-following-christchurch-tragedy',
      },
    },
  },
  {
    code: 'NO',
    name: 'Norway',
    quitline: {
      name: 'Your doctor, or Slutta',
      description:
        'Norway’s quitline closed in 2017. Your doctor can help you make a plan, and Slutta offers support online.',
      website: { name: 'slutta.no', url: 'https://slutta.no/' },
      source: {
        name: 'Helsedirektoratet',
        url: 'https://helsedirektoratet.no/nyheter/royketelefonen-legges-ned',
      },
    },
    crisisLine: {
      name: 'Mental Helse',
      phoneNumber: '116 123',
      source: {
        name: 'Vindafjord kommune',
        url: 'https://www.vindafjord.kommune.no/helse-og-velferd/aktuelt-helse-og-velferd/snakk-om-sjolvmordstankar-det-kan-redda-liv.495894.aspx',
      },
    },
  },
  {
    code: 'SE',
    name: 'Sweden',
    quitline: {
      name: 'Sluta-röka-linjen',
      phoneNumber: '020-84 00 00',
      source: {
        name: 'Region Stockholm',
        url: 'https://www.folkhalsoguiden.se/nyhetsarkiv/slr-kampanj/',
      },
    },
    crisisLine: {
      name: 'Självmordslinjen',
      description: CALL_OR_CHAT_DESCRIPTION,
      phoneNumber: '90101',
      website: { name: 'mind.se', url: 'https://mind.se/' },
      source: {
        name: 'Mind',
        url: 'https://newsroom.notified.com/mind-1/posts/pressreleases/vasterbotten-har-bast-psykisk-halsa-enligt-mi',
      },
    },
  },
  {
    code: 'GB',
    name: 'United Kingdom',
    quitline: {
      name: 'NHS Smokefree',
      description:
        'Trained advisers for people in England. In Scotland, Wales or Northern Ireland, ask a pharmacy for your local quit service.',
      phoneNumber: '0300 123 1044',
      source: { name: 'NHS', url: 'https://www.lpft.nhs.uk/about-us/smokefree' },
    },
    crisisLine: {
      ...SAMARITANS,
      source: {
        name: 'Samaritans',
        url: 'https://www.samaritans.org/how-we-can-help/contact-samaritan/',
      },
    },
  },
  {
    code: 'US',
    name: 'United States',
    quitline: {
      name: '1-800-QUIT-NOW',
      phoneNumber: '1-800-784-8669',
      source: { name: 'UCSF', url: 'https://smokingcessationleadership.ucsf.edu/quitline' },
    },
    crisisLine: {
      name: 'Suicide & Crisis Lifeline',
      phoneNumber: '988',
      source: { name: 'SAMHSA', url: 'https://www.samhsa.gov/suicide' },
    },
    // Cited by the source of the safety note that shows it.
    poisonPhoneNumber: '1-800-222-1222',
  },
  FALLBACK_HELPLINE_COUNTRY,
];
