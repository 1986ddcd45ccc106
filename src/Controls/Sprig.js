import { G, Path } from 'react-native-svg';

const VEINS_PATH =
  'M0 0V-54M0 -14l7 -8M0 -14l-7 -8M0 -27l7 -8M0 -27l-7 -8M0 -39l4 -6M0 -39l-4 -6';
const STEM_LENGTH_PER_PAIR = 36;

const createLeafTransforms = pairCount => {
  const pairs = Array.from({ length: pairCount }, (_, index) => {
    const offset = 22 + index * 34;
    const scale = 1.05 - index * 0.09;
    return [
      `translate(0 ${-offset}) rotate(52) scale(${scale})`,
      `translate(0 ${-offset - 14}) rotate(-52) scale(${scale - 0.03})`,
    ];
  });
  const tip = `translate(0 ${4 - pairCount * STEM_LENGTH_PER_PAIR}) scale(0.7)`;
  return [...pairs.flat(), tip];
};

/** An SVG group: a stem that grows up from the origin, with `pairCount` pairs of leaves. */
const Sprig = ({ transform, pairCount = 4, leafWidth, color, veinColor }) => {
  const leafPath = `M0 0C${leafWidth} -12 ${leafWidth} -42 0 -64C-${leafWidth} -42 -${leafWidth} -12 0 0Z`;
  return (
    <G transform={transform} strokeLinecap="round">
      <Path
        d={`M0 0V-${pairCount * STEM_LENGTH_PER_PAIR}`}
        stroke={color}
        strokeWidth={2.4}
      />
      {createLeafTransforms(pairCount).map(leafTransform => (
        <G key={leafTransform} transform={leafTransform}>
          <Path d={leafPath} fill={color} />
          <Path
            d={VEINS_PATH}
            stroke={veinColor}
            strokeWidth={0.8}
            fill="none"
          />
        </G>
      ))}
    </G>
  );
};

export default Sprig;
