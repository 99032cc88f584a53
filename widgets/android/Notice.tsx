import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { cairnWidth } from '@/components/stones/cairnLayout';
import type { WidgetColours } from '@/styles/widgets';
import type { Size } from '@/types/size';

import { cairnPicture } from './pictures';

interface NoticeProps extends Size {
  text: string;
  colours: WidgetColours;
}

export function Notice({ text, colours, width, height }: NoticeProps) {
  const cairn = Math.min(72, height * 0.38);
  return (
    <FlexWidget style={{ width, height, alignItems: 'center', justifyContent: 'center' }}>
      <SvgWidget
        svg={cairnPicture()}
        style={{ width: cairnWidth(cairn), height: cairn, marginTop: 6 }}
      />
      <TextWidget
        text={text}
        style={{
          width: width - 20,
          height: Math.min(60, height * 0.46),
          fontSize: 14,
          fontWeight: '700',
          textAlign: 'center',
          adjustsFontSizeToFit: true,
          color: colours.ink,
        }}
      />
    </FlexWidget>
  );
}
