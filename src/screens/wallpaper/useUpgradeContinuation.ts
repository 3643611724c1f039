export { useUpgradeContinuation } from '../../hooks/useUpgradeContinuation';
