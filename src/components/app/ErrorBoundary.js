import * as SplashScreen from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { COLORS } from '../../constants/theme';
import EmptyState from '../ui/EmptyState';
import Screen from '../ui/Screen';

export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen hasOfflineNotice={false}>
        <EmptyState
          icon={CircleAlert}
          tint={COLORS.danger}
          title="Roomtone hit a problem"
          message="Your saved pages and takes are still on this phone."
          action={{ label: 'Restart', onPress: () => this.setState({ hasFailed: false }) }}
        />
      </Screen>
    );
  }
}
