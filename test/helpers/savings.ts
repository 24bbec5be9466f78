import { saveGoal } from '../../src/services/goalService';

/** A target of 6,000.00, of which 1,500.00 is saved. */
export function buildFund(overrides = {}) {
  return {
    essentialMonthly: 100000,
    coverageMonths: 6,
    currentSaved: 150000,
    plannedMonthly: 0,
    ...overrides,
  };
}

/** A target of 1,000.00, of which 400.00 is saved. */
export function buildGoalInput(overrides = {}) {
  return {
    name: 'Bike',
    icon: 'bicycle-outline',
    color: '#10B981',
    target: 100000,
    saved: 40000,
    deadline: null,
    ...overrides,
  };
}

/** Resolves with the goal's id. */
export function saveTestGoal(context, overrides) {
  return saveGoal(context, { input: buildGoalInput(overrides) });
}
