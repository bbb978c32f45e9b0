import { about } from './about';
import { alarm } from './alarm';
import { backup } from './backup';
import { bikes } from './bikes';
import { check } from './check';
import { common } from './common';
import { history } from './history';
import { incidents } from './incidents';
import { insurance } from './insurance';
import { learn } from './learn';
import { light } from './light';
import { quiz } from './quiz';
import { ride } from './ride';
import { safety } from './safety';
import { settings } from './settings';
import { shops } from './shops';

export const en = {
  about,
  alarm,
  backup,
  bikes,
  check,
  common,
  history,
  incidents,
  insurance,
  learn,
  light,
  quiz,
  ride,
  safety,
  settings,
  shops,
};
