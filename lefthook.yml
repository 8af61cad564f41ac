# Quick checks of the staged files. .ci/run checks everything.
pre-commit:
  parallel: true
  commands:
    format:
      glob: "*.{js,json,md,ts,tsx,yml}"
      run: npx oxfmt --check --no-error-on-unmatched-pattern {staged_files}
    lint:
      glob: "*.{js,ts,tsx}"
      run: npx oxlint --deny-warnings --no-error-on-unmatched-pattern {staged_files}
