import type { alerts as source } from '../zh-Hant/alerts';

export const alerts: typeof source = {
  title: 'Service alerts',
  activeCount: '{{total}} active',
  summary: '{{operator}}: {{title}}',
  summaryWithMore: '{{operator}}: {{title}} (+{{total}} more)',
  view: 'View',
  otherOperators: 'Other systems',
  allOperators: 'Status by system',
  normal: 'Normal service',
  unknown: 'Status unknown',
  suspended: 'Suspended',
  disrupted: 'Disrupted',
  since: 'From {{start}}',
  until: 'expected until {{end}}',
  officialNotice: 'Official notice',
  openFailed: 'Couldn’t open the link.',
  feedFailed: 'Some operators’ notices can’t be reached right now.',
  notProvided: 'No alert data is published for {{operators}}. Check their official notices.',
  listSeparator: ', ',
  noDisruptions: {
    title: 'No disruptions',
    body: 'Every system below is running normally.',
  },
};
