module.exports = {
  dependencies: {
    '@react-native-firebase/crashlytics': {
      platforms: {
        ios: {
          // Replaces the library's build phase, which fails without GoogleService-Info.plist.
          scriptPhases: [
            {
              name: '[RNFB] Crashlytics Configuration',
              script: '"$PROJECT_DIR/scripts/configure-crashlytics.sh"',
              execution_position: 'after_compile',
              always_out_of_date: '1',
              input_files: [
                '${DWARF_DSYM_FOLDER_PATH}/${DWARF_DSYM_FILE_NAME}/Contents/Resources/DWARF/${TARGET_NAME}',
                '$(BUILT_PRODUCTS_DIR)/$(INFOPLIST_PATH)',
              ],
            },
          ],
        },
      },
    },
  },
};
