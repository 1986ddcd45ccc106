import ActionRow from './ActionRow';
import SwitchTrack from './SwitchTrack';

/** The whole row is the target; the track inside only displays `value`. */
const SwitchRow = ({
  label,
  description,
  icon,
  value,
  onValueChange,
  disabled = false,
}) => (
  <ActionRow
    accessibilityRole="switch"
    accessibilityLabel={label}
    accessibilityHint={description}
    aria-checked={value}
    disabled={disabled}
    icon={icon}
    title={label}
    description={description}
    onPress={() => onValueChange(!value)}
    right={<SwitchTrack isOn={value} disabled={disabled} />}
  />
);

export default SwitchRow;
