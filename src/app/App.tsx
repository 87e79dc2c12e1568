import { getServices } from "../core/services/createServices";
import type { AppDependencies } from "../core/services/types";
import { AppNavigator } from "../navigation/AppNavigator";
import { AppProviders } from "./AppProviders";
import { QueryCachePruner } from "./QueryCachePruner";
import { RenderErrorBoundary } from "./RenderErrorBoundary";
import { StartupBoundary } from "./StartupBoundary";

type Props = { dependencies: AppDependencies };

export function App({ dependencies }: Props) {
  return (
    <AppProviders services={getServices(dependencies)}>
      <StartupBoundary>
        <QueryCachePruner />
        <RenderErrorBoundary>
          <AppNavigator />
        </RenderErrorBoundary>
      </StartupBoundary>
    </AppProviders>
  );
}
