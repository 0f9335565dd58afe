import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import useOffline from "../../hooks/useOffline";
import PaySheet from "../../modals/PaySheet";

/** `target` is an instalment or a bill: `{id, label, outstanding, pendingPaymentId}`. */
const PayButton = ({ targetType, target, className }) => {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t("payments.pay")}
        className={className}
        isDisabled={isOffline || Boolean(target.pendingPaymentId)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PaySheet targetType={targetType} target={target} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

export default PayButton;
