import Svg, { type SvgProps } from 'react-native-svg';

/** Replaces every imported SVG file under Jest, which does not run Metro's SVG transformer. */
export default function SvgFileStub(props: SvgProps) {
  return <Svg {...props} />;
}
