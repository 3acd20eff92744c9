import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { APP_MARK } from '@/lib/pdf/appMark';
import type { PictureCaption } from '@/lib/reports/pictureCaption';
import { convertToPoints } from './pictureLayout';
import { PictureText } from './PictureText';

const MAX_LARGE_TITLE_LENGTH = 24;

export function PictureFooter({ caption }: { caption: PictureCaption }): ReactNode {
  const { plot, weeds, dates, work } = caption;
  const markSize = convertToPoints(30);

  return (
    <View style={{ paddingHorizontal: convertToPoints(16), paddingVertical: convertToPoints(12) }}>
      <PictureText size={plot.length > MAX_LARGE_TITLE_LENGTH ? 15 : 22} variant="heading">
        {plot}
      </PictureText>
      <PictureText size={12} variant="label" className="text-highlight-accent">
        {weeds}
      </PictureText>
      <View className="flex-row items-center" style={{ marginTop: convertToPoints(4) }}>
        <View className="flex-1">
          <PictureText size={11}>{dates}</PictureText>
          <PictureText size={11}>{work}</PictureText>
        </View>
        <SvgXml xml={APP_MARK.markup} width={markSize} height={markSize} />
        <PictureText size={15} variant="heading" className="text-highlight-accent">
          Tilth
        </PictureText>
      </View>
    </View>
  );
}
