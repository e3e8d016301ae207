export function SavingsGoalCard() {
  return null;
}
