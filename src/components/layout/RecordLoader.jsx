import { QueryView } from "@/components/feedback/QueryView";
import { ModalHeader } from "@/components/layout/ModalHeader";
import { ScreenFrame } from "@/components/layout/ScreenFrame";

/** Renders a modal screen, `children(data)`, once `query` has the record that it starts from. */
export function RecordLoader({ title, query, children }) {
  if (query.data) return children(query.data);
  return (
    <ScreenFrame>
      <ModalHeader title={title} />
      <QueryView query={query} placeholderHeights={[280]} />
    </ScreenFrame>
  );
}
