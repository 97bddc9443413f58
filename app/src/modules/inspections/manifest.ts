import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { inspectionCodeMessages } from './model/codeMessages';
import { inspectionActionDescriptions } from './model/inspectionActionDescriptions';
import { InspectionScreen } from './screens/InspectionScreen';
import { TemplateFormScreen } from './screens/TemplateFormScreen';
import { TemplateListScreen } from './screens/TemplateListScreen';
import { inspectionOperations } from './services/inspectionOperations';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Inspection: { inspectionId: string };
    InspectionTemplates: undefined;
    InspectionTemplateForm: { templateId?: string } | undefined;
  }
}

export const inspectionManifest = {
  screens: [
    { name: 'Inspection', component: InspectionScreen, path: 'inspection/:inspectionId' },
    {
      name: 'InspectionTemplates',
      component: TemplateListScreen,
      path: 'inspection-templates',
      permission: 'settings.manage',
      menuEntry: {
        group: 'shopSettings',
        position: 45,
        title: 'Шаблоны осмотров',
        subtitle: 'Что проверяет механик',
        icon: ClipboardTextIcon,
      },
    },
    {
      name: 'InspectionTemplateForm',
      component: TemplateFormScreen,
      path: 'inspection-template-form',
      permission: 'settings.manage',
    },
  ],
  operations: inspectionOperations,
  codeMessages: inspectionCodeMessages,
  actionDescriptions: inspectionActionDescriptions,
} satisfies ModuleManifest;
