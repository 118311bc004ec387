import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { describeToolStatus, type ToolName } from '../../services/corrections/toolStatus';
import { toolsText } from '../../services/i18n/corrections';
import { ListRow } from '../ui/ListRow';
import { PanelList } from '../ui/Panel';
import { openTool, TOOLS } from './tools';

export function ToolList({ tools }: { tools: readonly ToolName[] }): ReactElement {
  const { session } = useSession();
  return (
    <PanelList>
      {tools.map((tool) => (
        <ListRow
          key={tool}
          icon={TOOLS[tool].icon}
          title={toolsText[tool]}
          subtitle={describeToolStatus(session, tool) ?? toolsText[`${tool}Hint`]}
          onPress={() => openTool(session.id, tool)}
        />
      ))}
    </PanelList>
  );
}
