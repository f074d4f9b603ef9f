import { z } from 'zod';
import { BATTLE_METRICS, BATTLE_OUTCOMES } from '../domain/battleRules.js';
import {
  createPageQuerySchema,
  createPageSchema,
  dateTimeSchema,
  idSchema,
  timestampSchema,
} from './commonSchemas.js';
import { photoIdSchema } from './photoSchemas.js';

// Twice this amount still fits the ledger's integer column.
const MAX_STAKE = 1_000_000_000;

const metricSchema = z.enum(BATTLE_METRICS);
const valueSchema = z.number().describe('In km, m or s, by metric');
const concealedValueSchema = valueSchema
  .nullable()
  .describe("The rival's is null until Accept, and while isRivalHidden");
const dailyTotalsSchema = z.array(z.number()).describe('The running total on each day so far');

export const newBattleSchema = z
  .object({
    opponentId: idSchema,
    metric: metricSchema,
    startAt: dateTimeSchema,
    endAt: dateTimeSchema,
    stake: z.int().min(1).max(MAX_STAKE),
    isRecordedOnly: z.boolean().default(false),
  })
  .meta({ id: 'NewBattle' });

export const battlePreviewQuerySchema = z.object({ opponentId: idSchema, endAt: dateTimeSchema });

const winRankingSchema = z
  .enum(['ranked', 'uncertain', 'unranked'])
  .describe('Whether a win earns leaderboard points. "uncertain" depends on other open battles');
const maxRankedWinCountSchema = z.int().describe('For one rival in one month');

export const battlePreviewSchema = z
  .object({ winRanking: winRankingSchema, maxRankedWinCount: maxRankedWinCountSchema })
  .meta({ id: 'BattlePreview' });

export const battleQuerySchema = createPageQuerySchema(
  z.object({ sortAt: dateTimeSchema, id: idSchema }),
).extend({
  section: z
    .enum(['all', 'pending', 'active', 'finished'])
    .default('all')
    .describe('"finished" includes declined and cancelled battles'),
});

export const battleSchema = z
  .object({
    id: idSchema,
    creatorId: idSchema,
    opponentId: idSchema,
    metric: metricSchema,
    isRecordedOnly: z.boolean(),
    startAt: timestampSchema,
    endAt: timestampSchema,
    timeZone: z.string(),
    stake: z.int(),
    prize: z.int().describe('Both stakes'),
    status: z.enum(['pending', 'active', 'declined', 'cancelled', 'finished']),
    creatorValue: concealedValueSchema,
    opponentValue: concealedValueSchema,
    winnerId: idSchema.nullable(),
    expiresAt: timestampSchema.describe('When the battle is cancelled if it is still pending'),
    closedAt: timestampSchema.nullable(),
    rivalId: idSchema.describe('Whichever of the two riders is not the caller'),
    rivalName: z.string().nullable().describe('Null for a deleted account or a hidden rival'),
    rivalPhotoId: photoIdSchema,
    isRivalHidden: z.boolean().describe('Either rider has blocked the other'),
    ownValue: valueSchema,
    rivalValue: concealedValueSchema,
    outcome: z.enum(BATTLE_OUTCOMES).nullable(),
    canDecline: z.boolean(),
    canCancel: z.boolean(),
  })
  .meta({ id: 'Battle' });

export const battlePageSchema = createPageSchema(battleSchema).extend({
  prizeMultiplier: z.int().describe("A new battle's prize is its stake times this"),
});

export const battleDetailSchema = battleSchema
  .extend({
    dayCount: z.int(),
    ownManualValue: valueSchema,
    ownDailyTotals: dailyTotalsSchema,
    rivalManualValue: concealedValueSchema,
    rivalDailyTotals: dailyTotalsSchema,
    shortfall: z.int().describe('The points that the invitee lacks to accept'),
    winRanking: winRankingSchema.nullable().describe('Null once closed, unless the caller won'),
    maxRankedWinCount: maxRankedWinCountSchema,
    canAccept: z.boolean(),
    canRematch: z.boolean(),
  })
  .meta({ id: 'BattleDetail' });

export const battleChangeSchema = battleSchema
  .pick({ metric: true, rivalId: true, rivalName: true })
  .extend({
    battleId: idSchema,
    previousValue: valueSchema,
    value: valueSchema,
    rivalValue: valueSchema,
  })
  .meta({ id: 'BattleChange' });
