import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Gradient } from '../../../shared/components/Gradient';
import { gradients } from '../../../shared/theme/tokens';

const [, GLOW_COLOR] = gradients.indigo;

export function ChannelBackdrop(): ReactElement {
  return (
    <View className="absolute inset-x-0 top-0 h-72">
      <Gradient colors={[GLOW_COLOR, GLOW_COLOR]} opacities={[0.6, 0]} />
    </View>
  );
}
