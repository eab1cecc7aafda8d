import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { showToast } from '../components/Toast';
import type { Job } from '../domain/job';
import { PROBLEM_MESSAGES } from '../domain/problemMessages';
import { useJobSettled } from '../hooks/useJobSettled';
import { useServices } from '../hooks/useServices';
import { JOB_ROUTES } from './jobRoutes';
import type { StackParamList } from './routes';

/** Opens a job's result if the user is waiting on its screen, and otherwise announces it in a toast. */
export function useJobAnnouncements(navigation: NavigationContainerRef<StackParamList>): void {
  const { haptics } = useServices();

  function openResult({ id, input }: Job): void {
    if (input.kind === 'analysis') {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Glow' }));
      return;
    }
    // HairPreview has no options of its own, so going back from its result returns to Hair Studio.
    const isOnHairPreview = navigation.getCurrentRoute()?.name === 'HairPreview';
    const createAction = isOnHairPreview ? StackActions.replace : StackActions.push;
    navigation.dispatch(createAction('Result', { resultId: id, isNew: true }));
  }

  useJobSettled((job, outcome) => {
    const jobRoute = JOB_ROUTES[job.input.kind];
    if (!jobRoute) return;
    const isWaiting = navigation.getCurrentRoute()?.name === jobRoute.routeName;

    if (outcome.status !== 'passed') {
      const { title, advice } = PROBLEM_MESSAGES[outcome.problem.code];
      if (!isWaiting) showToast({ type: 'error', title, message: advice });
      return;
    }
    haptics.playSuccess();
    if (!outcome.isSaved) {
      // An unsaved result is not in History, so it opens wherever the user is.
      openResult(job);
      showToast({
        type: 'error',
        title: 'This result isn’t saved',
        message:
          'Your phone may be full. Free up some space, then save it to your photos before you leave.',
      });
    } else if (isWaiting) {
      openResult(job);
    } else {
      showToast({
        type: 'success',
        title: `Your ${jobRoute.noun} is ready`,
        message: 'Tap to see it.',
        onPress: () => openResult(job),
      });
    }
  });
}
