import { DOSE_FRACTION_DIGITS } from '../../shared/domain/taperDays';

function formatMilestoneCountdown({ at }, { remainingDays }, { formatCount, formatTimeAt }) {
  if (remainingDays === 0) {
    return `at ${formatTimeAt(at)}`;
  }
  return remainingDays === 1 ? 'tomorrow' : `in ${formatCount(remainingDays, 'day')}`;
}

function formatDose(taperDay, { formatNumber }) {
  if (taperDay === null) {
    return { doseText: null, progress: 0 };
  }
  const { planned, actual } = taperDay;
  const dose = actual ?? 0;
  return {
    doseText: `${formatNumber(dose, DOSE_FRACTION_DIGITS)} of ${formatNumber(planned)} today`,
    progress: Math.min(1, dose / planned),
  };
}

function formatFieldsBeforeQuit({ quitAt, dayNumber, taperDay }, formatters) {
  const { formatCount, formatDateAt, formatDayNumber, formatNumber, formatTimeAt } = formatters;
  const texts =
    dayNumber === 0
      ? {
          label: 'Final approach',
          title: 'Today',
          shortTitle: formatNumber(0),
          milestoneCountdown: `at ${formatTimeAt(quitAt)}`,
        }
      : {
          label: 'On approach',
          title: formatDayNumber(dayNumber),
          shortTitle: `−${formatNumber(-dayNumber)}`,
          milestoneCountdown: `on ${formatDateAt(quitAt, 'short')}`,
        };
  const dose = formatDose(taperDay, formatters);
  const dueText =
    dayNumber === 0 ? `today ${texts.milestoneCountdown}` : `in ${formatCount(-dayNumber, 'day')}`;
  const doseSentence = dose.doseText === null ? '' : ` ${dose.doseText}.`;

  return {
    ...texts,
    ...dose,
    milestoneName: 'Landfall',
    accessibilityLabel: `Landfall ${dueText}.${doseSentence}`,
  };
}

function formatFieldsAfterQuit({ dayNumber, milestone, countdown }, formatters) {
  const title = formatters.formatDayNumber(dayNumber);
  const dayFields = {
    label: 'Days off nicotine',
    title,
    shortTitle: formatters.formatNumber(dayNumber),
    doseText: null,
  };
  if (milestone === null) {
    return {
      ...dayFields,
      milestoneName: 'Milestones',
      milestoneCountdown: 'all done',
      progress: 1,
      accessibilityLabel: `${title} off nicotine. All milestones reached.`,
    };
  }
  const milestoneCountdown = formatMilestoneCountdown(milestone, countdown, formatters);
  return {
    ...dayFields,
    milestoneName: milestone.name,
    milestoneCountdown,
    progress: countdown.fraction,
    accessibilityLabel: `${title} off nicotine. Next milestone: ${milestone.name}, ${milestoneCountdown}.`,
  };
}

/** Converts an item of `listWidgetPeriods` to a snapshot entry, whose strings are display text. */
export function formatWidgetEntry(period, formatters) {
  const formatFields = period.hasQuit ? formatFieldsAfterQuit : formatFieldsBeforeQuit;
  return { startsAt: period.startsAt, ...formatFields(period, formatters) };
}
