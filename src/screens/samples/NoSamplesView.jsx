import { EmptyListView } from "@/components/feedback/EmptyListView";
import { getText } from "@/utils/locale";

export function NoSamplesView({ searchText, children }) {
  return (
    <EmptyListView
      icon="test-tube"
      title={getText(searchText ? "search.noMatches" : "samples.emptyTitle")}
      message={getText(searchText ? "samples.noMatchesMessage" : "samples.emptyMessage")}
    >
      {children}
    </EmptyListView>
  );
}
