import { Banner } from '@/components/common/Banner';
import { HealthOffer } from '@/components/counting/HealthOffer';
import type { OpenedDay } from '@/hooks/day/useDay';
import { formatCount, formatNumber } from '@/utils/format';
import { sum } from '@/utils/numbers';
import { UNREAD_CAUSES } from '@/utils/unreadCauses';

const SOURCES = {
  file: 'Imported from another app',
  health: 'Imported from Apple Health',
  phone: 'Counted by your phone before Cairnstep',
};

interface DayNotesProps {
  day: OpenedDay;
}

/** Whatever makes a day other than plainly counted. */
export function DayNotes({ day: { outcome, unread, source, record } }: DayNotesProps) {
  const takenOff = sum(record?.corrections.map((correction) => correction.steps) ?? []);
  return (
    <>
      {outcome === 'blank' && (
        <Banner
          tint="card"
          icon="trail-sign"
          title="Nothing recorded"
          text="This was before your first day with Cairnstep."
        />
      )}
      {source && (
        <Banner
          tint="pinkWash"
          icon="book"
          title={SOURCES[source]}
          text="Earlier history earns no XP, streak or awards."
        />
      )}
      {unread && (
        <Banner
          icon="help-circle"
          title={record?.counted.steps ? 'Not read in full' : 'Not read'}
          text={`Steps may be missing: ${UNREAD_CAUSES[unread]}.`}
        >
          <HealthOffer />
        </Banner>
      )}
      {record?.isEstimated && (
        <Banner
          icon="analytics"
          title="Estimated"
          text="Your phone gave one total for a longer time, so it was spread over waking hours. This day can’t break your streak."
        />
      )}
      {record?.isDisrupted && !record.goalMet && (
        <Banner
          tint="card"
          icon="airplane"
          title="Not a full day"
          text="Travel or a change of the clock cut into it, so it can’t break your streak."
        />
      )}
      {record && takenOff > 0 && (
        <Banner
          icon={record.isClosed ? 'create' : 'hourglass'}
          title={record.isClosed ? 'Corrected' : 'Correction waiting'}
          text={
            record.isClosed
              ? `You took off ${formatNumber(takenOff)} of the ${formatCount(record.counted.steps, 'step')} counted. What they earned stays.`
              : `${formatCount(takenOff, 'step')} will come off at midnight.`
          }
        />
      )}
    </>
  );
}
