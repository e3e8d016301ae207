import { MAX_PLAN_ACTION_LENGTH } from '../domain/records/insightRecords';
import { getPlanCondition, listPlanSuggestions } from './planSuggestions';
import { BUILT_IN_TRIGGERS } from './triggers';

test('every built-in trigger has its own condition', () => {
  const triggersWithoutCondition = BUILT_IN_TRIGGERS.filter(({ id }) =>
    getPlanCondition(id, {}).endsWith('comes up'),
  );

  expect(triggersWithoutCondition).toEqual([]);
});

test('every suggestion is a valid action for each type of its trigger', () => {
  const suggestions = BUILT_IN_TRIGGERS.flatMap(({ id, nicotineTypes }) =>
    nicotineTypes.flatMap(type => listPlanSuggestions(id, type)),
  );

  expect(suggestions.filter(text => !text || text.length > MAX_PLAN_ACTION_LENGTH)).toHaveLength(0);
});

test('the condition of a custom trigger quotes its label', () => {
  expect(getPlanCondition('custom', { custom: 'Gaming' })).toBe('“Gaming” comes up');
});
