import errorIcon from '@material-design-icons/svg/filled/error.svg?raw';
import {Component} from 'react';
import i18next from '../utils/i18n';
import Button from './Button';
import EmptyState from './EmptyState';

/** Offers a reload when a screen throws or its chunk fails to load. A new `resetKey` retries. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  static getDerivedStateFromProps({resetKey}, state) {
    return resetKey === state.resetKey ? null : {resetKey, hasError: false};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon={errorIcon}
        title={i18next.t('states.crashTitle')}
        message={i18next.t('states.crashMessage')}>
        <Button
          variant="primary"
          isPill
          onClick={() => window.location.reload()}>
          {i18next.t('actions.reload')}
        </Button>
      </EmptyState>
    );
  }
}
