export function SecondTabNotice() {
  return (
    <div
      dir="auto"
      role="alert"
      style={{ margin: "auto", padding: 32, textAlign: "center" }}
    >
      <h2>Sheaf is open in another tab</h2>
      <p>
        The preview runs in one tab at a time. Close the other tab to continue
        here.
      </p>
    </div>
  );
}
