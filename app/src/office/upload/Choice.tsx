import { colour, radius, space, TARGET, typeScale } from '../../theme';
import { t } from '../strings';

interface Props<Value> {
  label: string;
  /** Null until something is chosen. */
  value: Value | null;
  options: { value: Value; label: string }[];
  disabled: boolean;
  onChange(value: Value): void;
}

/** A list whose choice takes effect at once, outside any form. */
export function Choice<Value extends string>({ label, value, options, disabled, onChange }: Props<Value>) {
  const isChosen = options.some((option) => option.value === value);
  return (
    <select
      aria-label={label}
      value={isChosen ? String(value) : ''}
      disabled={disabled}
      onChange={({ target }) => onChange(target.value as Value)}
      style={STYLE}
    >
      {!isChosen && <option value="">{t('upload.pick')}</option>}
      {options.map((option) => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
  );
}

const STYLE = {
  width: '100%',
  minHeight: TARGET,
  padding: `0 ${space.tight}px`,
  border: `1px solid ${colour.outline}`,
  borderRadius: radius.control,
  background: colour.card,
  color: colour.primary,
  fontFamily: typeScale.body.fontFamily,
  fontSize: typeScale.small.fontSize,
  whiteSpace: 'nowrap',
  textOverflow: 'ellipsis',
};
