import type { LocalizedText } from './language';

export const QUIZ_TOPICS = [
  'roads',
  'junctions',
  'signs',
  'equipment',
  'manners',
  'conduct',
  'tickets',
  'incidents',
  'trivia',
] as const;

export type QuizTopic = (typeof QUIZ_TOPICS)[number];

export type SignId =
  | 'bicycleCrossingSign'
  | 'closedToVehiclesSign'
  | 'levelCrossingSign'
  | 'noBicyclesSign'
  | 'noEntrySign'
  | 'oneWaySign'
  | 'pedestriansOnlySign'
  | 'ridingAbreastSign'
  | 'sharedPathSign'
  | 'slowSign'
  | 'soundHornSign'
  | 'speedLimitSign'
  | 'steepDescentSign'
  | 'stopSign';

export type SignalId =
  'armDownSignal' | 'armLevelSignal' | 'pedestrianBicycleSignal' | 'rightArrowSignal';

export type StreetId =
  | 'bicycleLane'
  | 'carAtCrossing'
  | 'passingCar'
  | 'pavement'
  | 'rightSideRiding'
  | 'waitingPedestrian';

export type JunctionId = 'carFromLeft' | 'diagonalRightTurn' | 'twoStageRightTurn' | 'widerRoad';

export type IllustrationId = SignId | SignalId | StreetId | JunctionId;

/** The positions of ○ and × in the `options` of a `truefalse` question. */
export const TRUE_INDEX = 0;
export const FALSE_INDEX = 1;

export type QuizQuestion = {
  /** Stored in results, so it stays fixed unless the question's meaning changes. */
  id: string;
  topic: QuizTopic;
  type: 'truefalse' | 'choice3';
  text: LocalizedText;
  illustration?: IllustrationId;
  options: readonly LocalizedText[];
  answerIndex: number;
  explanation: LocalizedText;
  sources: readonly LocalizedText[];
};
