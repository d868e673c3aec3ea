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
  },
  notes: {
    'types-read': 'Leave types were read as follows: {{types}}.',
  },
  fields: {
    code: 'Code',
    name_hi: 'Name in Hindi',
    allows_half_day: 'Half days',
    max_days_per_application: 'Most days at a time',
    carries_forward: 'Carries forward',
    carry_limit: 'Limit on carrying',
    counts_holidays: 'Counts holidays',
    needs_balance: 'Needs a balance',
    charged_to: 'Charged to',
    charge_rate: 'Days charged for each',
    offered: 'Offered',
  },
  remedies: {},
  commandLineRemedies: {},
} as const;
