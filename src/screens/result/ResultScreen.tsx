import { pick } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { GenerationKind } from '../../../contract/generate';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { IconButton } from '../../components/IconButton';
import { CircleUserRoundIcon, MaximizeIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../config/theme';
import type { GeneratedResult } from '../../domain/entities';
import { useRemainingCount } from '../../hooks/useAllowanceQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectResult } from '../../store/selectors';
import { hairSelectionChanged } from '../../store/sessionSlice';
import { AppliedList } from './AppliedList';
import { CompareView } from './CompareView';
import { ExportButtons } from './ExportButtons';
import { useFittedSize } from './useFittedSize';

/** Keeps the top of the applied list in view, so that the user knows to scroll. */
const APPLIED_LIST_VISIBLE_HEIGHT = 96;
const NOTES: Record<GenerationKind, string> = {
  hair: 'AI preview',
  tryOn: 'Previews style, not fit.',
  bestLook: 'AI preview',
  profile: 'AI-made scene',
};
const SOURCE_ROUTE_NAMES = {
  tryOn: 'TryOn',
  bestLook: 'BestLook',
  profile: 'ProfilePhotos',
} as const;

function Result({ result, isNew }: { result: GeneratedResult; isNew: boolean }): ReactNode {
  const { id, kind, appliedItems } = result;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const remainingCount = useRemainingCount(kind);
  const [isCircular, setIsCircular] = useState(false);
  const [photoSize, handleLayout] = useFittedSize(
    result.aspectRatio,
    appliedItems.length > 0 ? APPLIED_LIST_VISIBLE_HEIGHT : 0,
  );

  function openSourceScreen(): void {
    if (result.kind === 'hair') {
      dispatch(hairSelectionChanged(pick(result.params, ['cutId', 'colorId'])));
      navigation.popTo('Tabs', { screen: 'Hair' });
    } else {
      navigation.popTo(SOURCE_ROUTE_NAMES[result.kind], undefined, { merge: true });
    }
  }

  return (
    <Screen
      title={result.title}
      isPhotoPage
      actions={
        <DeleteButton noun="look" collection="results" id={id} onConfirm={navigation.goBack} />
      }
      footer={
        <>
          <Row gap="md">
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.3}
              style={styles.note}
            >
              {NOTES[kind]}
            </Text>
            {kind === 'profile' ? (
              <IconButton
                icon={CircleUserRoundIcon}
                label="Preview in a circle"
                caption="Circle"
                isSelected={isCircular}
                onPress={() => setIsCircular(!isCircular)}
              />
            ) : (
              <IconButton
                icon={MaximizeIcon}
                label={result.salonCard ? 'Full screen for your stylist' : 'Zoom in full screen'}
                caption={result.salonCard ? 'Stylist' : 'Zoom'}
                onPress={() => navigation.navigate('FullScreen', { resultId: id })}
              />
            )}
            <ExportButtons imagePath={result.imagePath} />
          </Row>
          <Button
            label="Try another"
            detail={remainingCount === null ? undefined : `${remainingCount} left`}
            onPress={openSourceScreen}
          />
        </>
      }
    >
      <ScrollView
        onLayout={handleLayout}
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <CompareView
          result={result}
          size={photoSize}
          shouldReveal={isNew}
          isCircular={isCircular}
        />
        {appliedItems.length > 0 && <AppliedList items={appliedItems} />}
      </ScrollView>
    </Screen>
  );
}

export function ResultScreen({ route }: ScreenProps<'Result'>): ReactNode {
  const { resultId, isNew = false } = route.params;
  const result = useAppSelector(state => selectResult(state, resultId));
  return result ? <Result result={result} isNew={isNew} /> : <Screen isPhotoPage />;
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: spacing.xs },
  content: { flexGrow: 1, justifyContent: 'center' },
  note: { flex: 1 },
});
