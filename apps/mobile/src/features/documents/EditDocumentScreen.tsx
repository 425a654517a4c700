import { pickDocumentInput } from '@fuel-fleet/domain/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentView } from '../../data/queries/documents.ts';
import { useAccount } from '../../data/session/session-context.ts';
import type { RouteProps } from '../../routes/routes.ts';
import { DocumentForm } from './DocumentForm.tsx';
import { DocumentGate } from './DocumentGate.tsx';

/** Corrects a mistyped name, number or expiry date. */
export function EditDocumentScreen({ route, navigation }: RouteProps<'EditDocument'>): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const title = t('documents.form.editTitle');

  function renderForm(document: DocumentView): ReactNode {
    const { id, documentType, name, number, expiresOn, filePath, fileFormat } = document;
    return (
      <DocumentForm
        title={title}
        defaultValues={{
          documentType,
          name: name ?? '',
          number: number ?? '',
          expiresOn,
          file: { filePath, fileFormat },
        }}
        saveDocument={(output) =>
          outbox.saveRecord('compliance_doc', id, { ...pickDocumentInput(document), ...output })
        }
        onSaved={() => navigation.goBack()}
      />
    );
  }

  return <DocumentGate documentId={route.params.documentId} title={title} renderScreen={renderForm} />;
}
