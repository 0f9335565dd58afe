const SCALE = parseFloat(window.getComputedStyle(window.document.documentElement).fontSize) / 16;

const useTextScale = () => SCALE;

export default useTextScale;
