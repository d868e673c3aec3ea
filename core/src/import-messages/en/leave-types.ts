/** Leave types. */
export const leaveTypes = {
  faults: {
    'unknown-type': 'Unknown leave type. The known codes are {{codes}}.',
    'many-types': 'A department can have at most {{limit}} leave types.',
    'no-types': 'Unknown leave type. Import the leave types first, or together with this file.',
    'limit-without-carrying':
      '{{type}} has a carry_limit, so carries_forward must be yes. Change one of them.',
    'carrying-without-balance':
      '{{type}} has no balance of its own to carry forward. Change carries_forward, or needs_balance and charged_to.',
    'charged-without-balance': '{{type}} has a charged_to, so needs_balance must be yes. Change one of them.',
    'rate-without-other-type': '{{type}} has a charge_rate, so charged_to must name another type.',
    'charged-to-no-balance': '{{type}} is charged to {{other}}, which would have no balance of its own.',
    'no-own-balance': '{{type}} has no balance of its own, so it takes no opening and no credit.',
    'alters-balance':
      'This changes the balance of {{employee}}, {{type}} {{year}}: available would go from {{before}} to {{after}}. [[overwrite]]',
    'carrying-into-stated':
      'Future years of {{type}} already have stated openings ({{count}}, such as {{employee}} in {{year}}), and nothing is brought forward on top of those. If they are only a credit, write "remove" as each opening and load the days as Credits. [[overwrite]]',
    'not-a-period': 'Write yearly or half-yearly.',
    'not-a-usual-credit': 'The usual credit must be more than 0 days. Leave it empty if there is none.',
    'crediting-without-balance':
      '{{type}} has no balance of its own to credit. Write "remove" under credited and leave credit_days empty, or change needs_balance and charged_to.',
    'type-exists': 'There is already a leave type with this code.',
    'carrying-not-said':
      'This gives {{employee}} a second year of {{type}}, and the department has not said whether unused days of it carry forward. [[sayCarrying]]',
    'credited-not-said':
      '{{employee}} was above the limit of {{type}} on 30 June, and the department has not said whether it is credited yearly or half-yearly. If half-yearly, the days above the limit lapse first. [[sayCredited]]',
  },
  notes: {
    'carrying-unknown':
      'It is not said whether these types carry forward, so nobody can be given a second year of them yet: {{types}}. [[sayCarrying]]',
    'said-for-every-year': 'This setting of {{type}} applies to every year, past ones too.',
    'changed-for-every-year':
      "The changed setting of {{type}} applies to every year, past ones too. That is right for correcting a mistake. To change the rule only from now on, first state each person's brought-forward figure as on 1 January. [[broughtForward]]",
    'desk-setting-kept':
      'The desk has since changed a setting that is given for these types, so it was left as it is: {{types}}. To put it back: [[overwrite]]',
    'type-retired': 'Nobody can apply for {{type}} any more. Leave already applied for stays as it is.',
    'types-read': 'Leave types were read as follows: {{types}}.',
  },
  fields: {
    code: 'Code',
    name_hi: 'Name in Hindi',
    allows_half_day: 'Half days',
    max_days_per_application: 'Most days at a time',
    carries_forward: 'Carries forward',
    carry_limit: 'Limit on carrying',
    credited: 'Credited',
    yearly: 'yearly',
    'half-yearly': 'half-yearly',
    credit_days: 'Usual credit',
    enters_book: 'Entered in the service book',
    counts_holidays: 'Counts holidays',
    needs_balance: 'Needs a balance',
    charged_to: 'Charged to',
    charge_rate: 'Days charged for each',
    offered: 'Offered',
  },
  remedies: {
    sayCarrying: 'A clerk for the whole department answers that under Leave types.',
    sayCredited: 'A clerk for the whole department answers that under Leave types.',
    broughtForward: 'Download those figures from this preview, and upload them before you confirm it.',
  },
  commandLineRemedies: {
    sayCarrying: 'Import the leave types with yes or no under carries_forward.',
    sayCredited: 'Import the leave types with yearly or half-yearly under credited.',
    broughtForward: "The desk's preview of this change supplies them as a file.",
  },
} as const;
