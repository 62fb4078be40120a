import { CELL_IDS } from '../../../App/Models/Cells';
import { PLANTS } from '../../../App/Models/Plants';
import { createHomeApiary } from '../Stores/Widget/createHomeApiary';

const TODAY = '2026-04-16';
const CREATED_AT = '2026-04-15T07:00:00Z';

const createCurve = (dayCount: number) => Array.from({ length: dayCount }, (_, index) => index * 3);
const createCellValues = (value: number) => CELL_IDS.map(() => value);
const createGridDay = (date: string, kind: string) => ({ date, kind, gts: createCellValues(338) });

const apiary = createHomeApiary();

/** The API's response for each path that a screen requests on 16 April 2026. */
export const API_RESPONSES = {
  '/grid/outlook': {
    today: TODAY,
    observedThrough: { DE: '2026-04-15', AT: '2026-04-15', CH: '2026-04-15' },
    isStale: false,
    attribution: ['dwd'],
    days: Array.from({ length: 8 }, (_, index) =>
      createGridDay(`2026-04-${16 + index}`, index === 0 ? 'observed' : 'forecast'),
    ),
  },
  '/grid/history': { days: [createGridDay('2025-04-16', 'observed')] },
  '/apiaries': [apiary],
  '/apiaries/a1/bloom-records': [{ plantId: 'cherry', season: 2025, date: '2025-04-12' }],
  '/cells/112_087/outlook': apiary,
  '/cells/112_087/seasons/2026': { dailyGts: createCurve(105) },
  '/cells/112_087/seasons/2025': { dailyGts: createCurve(365) },
  '/cells/112_087/seasons/2024': { dailyGts: createCurve(366) },
  '/cells/112_087/normal': {
    minimumGts: createCurve(365),
    meanGts: createCurve(365),
    maximumGts: createCurve(365),
  },
  '/alerts': PLANTS.map(plant => ({
    apiaryId: 'a1',
    plantId: plant.id,
    enabled: true,
    channels: ['inapp'],
    lastFiredSeason: null,
  })),
  '/inbox': {
    items: [
      {
        id: 'i1',
        userId: 'u1',
        apiaryId: 'a1',
        plantId: 'cherry',
        kind: 'reached',
        gts: 338,
        title: 'Cherry at Hausgarten',
        body: 'The threshold is reached.',
        createdAt: CREATED_AT,
        readAt: null,
        deliveries: [{ channel: 'inapp', status: 'sent' }],
      },
    ],
    nextCursor: null,
    unreadCount: 1,
  },
  '/assistant': {
    isAvailable: true,
    remainingQuestionCount: 9,
    messages: [
      {
        id: 'm1',
        role: 'assistant',
        text: 'Add a super.',
        isReported: false,
        createdAt: CREATED_AT,
      },
    ],
  },
  '/imprint': { name: 'Example GmbH', address: 'Kassel', email: 'info@example.org' },
};
