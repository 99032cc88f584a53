import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { useEngine } from '@/hooks/common/useEngine';

/** Has Android's launcher offer a widget. An iPhone, or a launcher that cannot, gets the steps to take. */
export function WidgetRow() {
  const { widgets } = useEngine();
  const [isExplaining, setIsExplaining] = useState(false);
  if (!widgets.areBuiltIn) return null;
  return (
    <>
      <ListRow
        title={t`Add a widget`}
        detail={t`See today’s steps without opening the app.`}
        icon="grid-outline"
        onPress={async () => setIsExplaining(!(await widgets.offer()))}
        testID="add-widget"
      />
      {isExplaining && (
        <Sheet title={t`Add a widget`} onClose={() => setIsExplaining(false)}>
          <ListRow
            icon="grid-outline"
            title={t({
              message: 'On the home screen',
              comment: 'The phone’s, not the app’s Home.',
            })}
            detail={
              widgets.canOffer()
                ? t({
                    message:
                      'Touch and hold an empty spot, tap Widgets, and drag one of Cairnstep’s into place.',
                    comment: 'Use Android’s own word for Widgets.',
                  })
                : t({
                    message:
                      'Touch and hold an empty spot, tap Edit and then Add Widget, or tap +. Choose Cairnstep and a size.',
                    comment: 'Use iOS’s own words for Edit and Add Widget.',
                  })
            }
          />
          {!widgets.canOffer() && (
            <ListRow
              icon="lock-closed-outline"
              title={t`On the lock screen`}
              detail={t({
                message:
                  'Touch and hold the lock screen, tap Customize and then Add Widgets, and choose Cairnstep. Anyone who sees your phone can read it there.',
                comment: 'Use iOS’s own words for Customize and Add Widgets.',
              })}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
