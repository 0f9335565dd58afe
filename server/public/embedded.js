// Moving within a frame adds steps to the history of the app around it, which outlive the frame and
// swallow the app's Back. So a framed page replaces itself instead.
if (window.top !== window) {
  document.addEventListener("submit", async (event) => {
    const { target: form, submitter } = event;
    if (event.defaultPrevented || form.target || form.method !== "post") return;
    event.preventDefault();
    const body = new URLSearchParams(new FormData(form, submitter));
    submitter.disabled = true;
    const response = await fetch(form.action, { method: "POST", body }).catch(() => null);
    location.replace(response?.redirected ? response.url : location.href);
  });
}
