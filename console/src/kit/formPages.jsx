import { zodResolver } from "@hookform/resolvers/zod";
import { Create, DeleteButton, Edit, SaveButton, SimpleForm, Toolbar } from "react-admin";
import { useWatch } from "react-hook-form";

export const checkedBy = (schema) => schema && zodResolver(schema, undefined, { raw: true });

/** True while an UploadsInput of this form is still sending files. */
export const useIsUploading = () => Boolean(useWatch({ name: "isUploading" }));

const Buttons = ({ isEdit }) => (
  <Toolbar sx={{ justifyContent: "space-between" }}>
    <SaveButton alwaysEnable={!useIsUploading()} disabled={useIsUploading()} />
    {isEdit && <DeleteButton mutationMode="pessimistic" />}
  </Toolbar>
);

/**
 * The `create` and `edit` pages of a plain record. `Inputs` is told `isEdit`.
 * The default mode would report success before the server had agreed.
 */
export function formPages({ schema, editSchema = schema, Inputs, defaults, redirect = "list" }) {
  const form = (isEdit) => (
    <SimpleForm
      resolver={checkedBy(isEdit ? editSchema : schema)}
      defaultValues={isEdit ? undefined : defaults}
      toolbar={<Buttons isEdit={isEdit} />}
      warnWhenUnsavedChanges
    >
      <Inputs isEdit={isEdit} />
    </SimpleForm>
  );
  const page = { redirect, mutationMode: "pessimistic", sx: { maxWidth: 680 } };
  return {
    create: <Create {...page}>{form(false)}</Create>,
    edit: (
      <Edit {...page} actions={false}>
        {form(true)}
      </Edit>
    ),
  };
}
