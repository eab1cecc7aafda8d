import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import licenses from '../../assets/licenses.json';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { LinkRow } from '../../components/ListRow';
import { Screen, useContentStyle } from '../../components/Screen';
import { Text } from '../../components/Text';

export function LicensesScreen(): ReactNode {
  const [openPackage, setOpenPackage] = useState<(typeof licenses.packages)[number]>();
  const contentStyle = useContentStyle();
  const closePackage = (): void => setOpenPackage(undefined);
  return (
    <Screen title="Licenses">
      <FlatList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        initialNumToRender={16}
        contentContainerStyle={contentStyle}
        renderItem={({ item }) => (
          <LinkRow title={item.name} subtitle={item.license} onPress={() => setOpenPackage(item)} />
        )}
      />
      {openPackage && (
        <Dialog title={openPackage.name} onClose={closePackage}>
          <Text variant="caption" color="textSecondary">
            {openPackage.paragraphIndexes.map(index => licenses.paragraphs[index]).join('\n\n')}
          </Text>
          <Button label="Close" variant="secondary" onPress={closePackage} />
        </Dialog>
      )}
    </Screen>
  );
}
