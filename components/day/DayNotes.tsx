import { msg, plural, t } from '@lingui/core/macro';

import { Banner } from '@/components/common/Banner';
import { HealthOffer } from '@/components/counting/HealthOffer';
import { passOverOf } from '@/game/days/passOver';
import { useHealth } from '@/hooks/counting/useHealth';
import type { OpenedDay } from '@/hooks/day/useDay';
import type { DayRecord, PassOver } from '@/types/day';
import type { DiarySource } from '@/types/diary';
import { formatNumber, joinSentences } from '@/utils/format';
import { sum } from '@/utils/numbers';
import { translated } from '@/utils/translated';
import { UNREAD_CAUSES } from '@/utils/unreadCauses';

const PASS_OVERS: Record<PassOver, string> = translated({
  unread: msg`The goal may have been met in time that could not be read.`,
  estimated: msg`The goal may have been met with steps that were put on another day.`,
  travel: msg`You travelled across time zones.`,
  clock: msg`The phone’s clock may have been wrong.`,
  newPhone: msg`You changed phones.`,
  earlierRelease: msg`It was not a full day, or its steps were estimated.`,
});

function describeSource(source: DiarySource, health: string) {
  if (source === 'health') return t`Imported from ${health}`;
  return source === 'file'
    ? t`Imported from another app`
    : t`Counted by your phone before Cairnstep`;
}

function describeCorrection({ isClosed, counted: { steps } }: DayRecord, takenOff: number) {
  const [taken, count] = [takenOff, steps].map(formatNumber);
  return isClosed
    ? plural(steps, {
        one: `You took off ${taken} of the ${count} step counted. What it earned stays.`,
        other: `You took off ${taken} of the ${count} steps counted. What they earned stays.`,
      })
    : plural(takenOff, {
        one: `${taken} step will come off at midnight.`,
        other: `${taken} steps will come off at midnight.`,
      });
}

interface DayNotesProps {
  day: OpenedDay;
}

/** Whatever makes a day other than plainly counted. */
export function DayNotes({ day: { outcome, unread, source, record } }: DayNotesProps) {
  const health = useHealth().name;
  const takenOff = sum(record?.corrections.map((correction) => correction.steps) ?? []);
  const passOver = record && passOverOf(record);
  return (
    <>
      {outcome === 'blank' && (
        <Banner
          tint="card"
          icon="trail-sign"
          title={t`Nothing recorded`}
          text={t`This was before your first day with Cairnstep.`}
        />
      )}
      {source && (
        <Banner
          tint="pinkWash"
          icon="book"
          title={describeSource(source, health)}
          text={t`Earlier history earns no XP, streak or awards.`}
        />
      )}
      {unread && (
        <Banner
          icon="help-circle"
          title={record?.counted.steps ? t`Not read in full` : t`Not read`}
          text={joinSentences([t`Steps may be missing.`, UNREAD_CAUSES[unread]])}
        >
          <HealthOffer />
        </Banner>
      )}
      {record?.hasHealthSteps && (
        <Banner
          tint="card"
          icon="heart-outline"
          title={t`With steps from ${health}`}
          text={t`A walk that several devices saw counts once.`}
        />
      )}
      {record?.isEstimated && (
        <Banner
          icon="analytics"
          title={t`Estimated`}
          text={t`Your phone gave one total for a longer time, so it was spread over waking hours.`}
        />
      )}
      {passOver && (
        <Banner
          tint="card"
          icon="play-skip-forward"
          title={t({ message: 'Passed over', context: 'one day' })}
          text={joinSentences([
            PASS_OVERS[passOver],
            t`A streak goes on across up to seven such days in a row.`,
          ])}
        />
      )}
      {record && takenOff > 0 && (
        <Banner
          icon={record.isClosed ? 'create' : 'hourglass'}
          title={record.isClosed ? t`Corrected` : t`Correction waiting`}
          text={describeCorrection(record, takenOff)}
        />
      )}
    </>
  );
}
