import type { metro as source } from '../zh-Hant/metro';

export const metro: typeof source = {
  arriving: 'Arriving',
  express: 'Express',
  loopToward: '{{direction}} via {{name}}',
  firstTrain: 'First {{time}}',
  lastTrain: 'Last {{time}}',
  isLastTrain: 'Last train',
  following: 'Then {{minutes}} min',
  laterTimes: 'Later: {{times}}',
  serviceEnded: 'No trains are running at this hour',
  headway: 'Every {{minutes}} min',
  nextService: 'Next train',
  notInService: 'Not in service',
  noTimes: 'No times',
  carCrowding: 'car {{car}} {{level}}',
  crowding: {
    comfortable: 'comfortable',
    moderate: 'moderate',
    busy: 'busy',
    crowded: 'crowded',
  },
  crowdingNote: 'The bars show how full each car of the next train is, from car 1 on the left.',
  timetableOnly: 'These times come from the timetable. Signs at the station take precedence.',
};
