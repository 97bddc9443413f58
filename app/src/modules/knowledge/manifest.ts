import type { DocKind } from '@domkrat/core/knowledge/schemas';
import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { DocEditorScreen } from './screens/DocEditorScreen';
import { DocScreen } from './screens/DocScreen';
import { KnowledgeBaseScreen } from './screens/KnowledgeBaseScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    KnowledgeBase: undefined;
    Doc: { docId: string };
    DocEditor: { docId?: string; kind?: DocKind } | undefined;
  }
}

export const knowledgeScreens: ScreenDefinition[] = [
  { name: 'KnowledgeBase', component: KnowledgeBaseScreen, path: 'knowledge-base' },
  { name: 'Doc', component: DocScreen, path: 'doc/:docId' },
  {
    name: 'DocEditor',
    component: DocEditorScreen,
    path: 'doc-editor',
    permission: 'knowledge.edit',
  },
];
