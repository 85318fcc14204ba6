import { Component } from 'react'

import { FailureScreen } from './FailureScreen.jsx'

/** Shows a rendering error instead of letting it terminate the app. */
export class ErrorBoundary extends Component {
  state = { error: null }

  static getDerivedStateFromError(error) {
    return { error }
  }

  render() {
    if (!this.state.error) return this.props.children
    return (
      <FailureScreen
        titleKey="common.crash.title"
        messageKey="common.crash.message"
        detail={this.state.error.message}
        onRetry={() => this.setState({ error: null })}
      />
    )
  }
}
