import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../Controls/Button';
import LaunchProblem from './LaunchProblem';

const CrashScreen = ({ onRestart }) => {
  const { t } = useTranslation();
  return (
    <LaunchProblem
      title={t('launch.crashed.title')}
      message={t('launch.crashed.message')}
    >
      <Button title={t('launch.crashed.action')} onPress={onRestart} />
    </LaunchProblem>
  );
};

/**
 * Keeps a rendering error from ending the process, and with it a recording.
 * `children(hasCrashed)` can avoid reopening the screen that failed.
 * React offers error boundaries as classes only.
 */
class ErrorBoundary extends Component {
  state = { isShowingError: false, hasCrashed: false };

  static getDerivedStateFromError() {
    return { isShowingError: true, hasCrashed: true };
  }

  render() {
    const { isShowingError, hasCrashed } = this.state;
    if (isShowingError) {
      return (
        <CrashScreen
          onRestart={() => this.setState({ isShowingError: false })}
        />
      );
    }
    return this.props.children(hasCrashed);
  }
}

export default ErrorBoundary;
