import Svg, { Path, Rect } from "react-native-svg";
import { LOGO } from "../assets/theme/logo";

export default function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={26} fill={LOGO.background} />
      {LOGO.paths.map((path) => (
        <Path key={path.d} strokeLinecap="round" strokeLinejoin="round" {...path} />
      ))}
    </Svg>
  );
}
