import account from './account.json';
import alerts from './alerts.json';
import apiaries from './apiaries.json';
import assistant from './assistant.json';
import common from './common.json';
import knowledge from './knowledge.json';
import map from './map.json';
import planner from './planner.json';
import plants from './plants.json';
import seasons from './seasons.json';
import widget from './widget.json';

export const de = {
  account,
  alerts,
  apiaries,
  assistant,
  common,
  knowledge,
  map,
  planner,
  plants,
  seasons,
  widget,
};
