import type { DocKind } from '@domkrat/core/knowledge/schemas';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { ProcedureBanner } from './components/ProcedureBanner';
import { knowledgeCodeMessages } from './model/codeMessages';
import { knowledgeActionDescriptions } from './model/knowledgeActionDescriptions';
import { DocEditorScreen } from './screens/DocEditorScreen';
import { DocScreen } from './screens/DocScreen';
import { KnowledgeBaseScreen } from './screens/KnowledgeBaseScreen';
import { acknowledgeDocOperation } from './services/docRequests';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    KnowledgeBase: undefined;
    Doc: { docId: string };
    DocEditor: { docId?: string; kind?: DocKind } | undefined;
  }
}

export const knowledgeManifest = {
  screens: [
    {
      name: 'KnowledgeBase',
      component: KnowledgeBaseScreen,
      path: 'knowledge-base',
      menuEntry: { group: 'work', position: 30, title: 'База знаний', icon: BookOpenTextIcon },
    },
    { name: 'Doc', component: DocScreen, path: 'doc/:docId' },
    {
      name: 'DocEditor',
      component: DocEditorScreen,
      path: 'doc-editor',
      permission: 'knowledge.edit',
    },
  ],
  overlays: [{ component: ProcedureBanner }],
  operations: [acknowledgeDocOperation],
  codeMessages: knowledgeCodeMessages,
  actionDescriptions: knowledgeActionDescriptions,
} satisfies ModuleManifest;
