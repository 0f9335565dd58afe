// A phone has no wheel or keys.
const useDesktopInput = () => {};

export default useDesktopInput;
