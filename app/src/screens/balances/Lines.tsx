import { Text } from '../../components/Text';

export const Lines = ({ lines }: { lines: readonly string[] }) =>
  lines.length > 0 && <Text variant="small">{lines.join('\n')}</Text>;
