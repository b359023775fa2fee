import { Image } from 'react-native';

import { PIN_IMAGE_ANCHOR, PIN_IMAGE_SIZE, PIN_IMAGES, type PinImageName } from '@/components/art';

/** Moves a pin so that its tip, not its top left corner, is at its layout position. */
export const PIN_TIP_MARGINS = {
  marginLeft: -PIN_IMAGE_SIZE.width * PIN_IMAGE_ANCHOR.x,
  marginTop: -PIN_IMAGE_SIZE.height * PIN_IMAGE_ANCHOR.y,
};

export function PinImage({ name, scale = 1 }: { name: PinImageName; scale?: number }) {
  const size = { width: PIN_IMAGE_SIZE.width * scale, height: PIN_IMAGE_SIZE.height * scale };
  return <Image aria-hidden source={PIN_IMAGES[name]} fadeDuration={0} style={size} />;
}
