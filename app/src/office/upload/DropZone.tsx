import { getDocumentAsync } from 'expo-document-picker';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { colour, radius, space } from '../../theme';
import { t } from '../strings';

export function DropZone({ onFiles, busy }: { onFiles(files: File[]): void; busy: boolean }) {
  async function choose() {
    const { assets } = await getDocumentAsync({
      multiple: true,
      base64: false,
      type: ['.xlsx', '.csv', '.tsv', '.txt'],
    });
    if (assets) onFiles(assets.flatMap(({ file }) => file ?? []));
  }
  return (
    <div
      onDragOver={(event) => event.preventDefault()}
      onDrop={(event) => {
        event.preventDefault();
        if (!busy) onFiles(Array.from(event.dataTransfer.files));
      }}
    >
      <View style={styles.zone}>
        <Text centred>{t('upload.drop')}</Text>
        <Button label={t('upload.choose')} busy={busy} onPress={choose} />
      </View>
    </div>
  );
}

const styles = StyleSheet.create({
  zone: {
    alignItems: 'center',
    gap: space.gap,
    padding: space.page,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colour.outline,
    borderRadius: radius.control,
  },
});
