import { Component, useEffect } from "react";
import { View } from "react-native";
import { finishLaunch } from "../../device/index.js";
import { useColors } from "../../styles/theme.js";
import { Button } from "./Button.js";
import { EmptyState } from "./EmptyState.js";

export function Failure({ title, error, onRetry }) {
  const { background } = useColors();
  useEffect(() => void finishLaunch(), []);
  return (
    <View style={{ flex: 1, justifyContent: "center", backgroundColor: background }}>
      <EmptyState icon="alert-circle" title={title} text={`Nothing was deleted. ${error.message}`}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

export class CrashBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError = (error) => ({ error });

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    const retry = () => this.setState({ error: null });
    return <Failure title="This screen could not be shown" error={error} onRetry={retry} />;
  }
}
