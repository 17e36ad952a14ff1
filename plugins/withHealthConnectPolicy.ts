import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

interface Policy {
  title: string;
  summary: string;
  sections: readonly { heading: string; body: string }[];
}

const ACTIVITY_NAME = 'PrivacyPolicyActivity';
const ASSET_NAME = 'privacy-policy.html';

function createActivitySource(packageName: string): string {
  return `package ${packageName}

import android.os.Bundle
import android.text.Html
import android.widget.ScrollView
import android.widget.TextView
import androidx.appcompat.app.AppCompatActivity

class ${ACTIVITY_NAME} : AppCompatActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val html = assets.open("${ASSET_NAME}").bufferedReader().use { it.readText() }
    val padding = (24 * resources.displayMetrics.density).toInt()
    val textView = TextView(this)
    textView.text = Html.fromHtml(html, Html.FROM_HTML_MODE_LEGACY)
    textView.setPadding(padding, padding, padding, padding)
    val scrollView = ScrollView(this)
    scrollView.addView(textView)
    setContentView(scrollView)
  }
}
`;
}

function formatElement(tagName: string, text: string): string {
  return `<${tagName}>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</${tagName}>`;
}

function formatPolicyHtml({ title, summary, sections }: Policy): string {
  return [
    formatElement('h2', title),
    formatElement('p', summary),
    ...sections.flatMap(({ heading, body }) => [
      formatElement('h5', heading),
      formatElement('p', body),
    ]),
  ].join('\n');
}

function writeSourceFile(filePath: string, contents: string): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, contents);
}

const withPolicyFiles: ConfigPlugin<Policy> = (config, policy) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const packageName = modConfig.android?.package;
      if (!packageName) throw new Error('withHealthConnectPolicy requires android.package');
      const mainDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main');
      writeSourceFile(
        path.join(mainDirectory, 'java', ...packageName.split('.'), `${ACTIVITY_NAME}.kt`),
        createActivitySource(packageName),
      );
      writeSourceFile(path.join(mainDirectory, 'assets', ASSET_NAME), formatPolicyHtml(policy));
      return modConfig;
    },
  ]);

/** Android 13 and earlier start this activity directly. */
const POLICY_ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': `.${ACTIVITY_NAME}`,
    'android:exported': 'true',
    // A floating window needs no handling of edge-to-edge insets.
    'android:theme': '@style/Theme.AppCompat.DayNight.Dialog',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** Android 14 and later start this alias. */
const POLICY_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true' as const,
    'android:targetActivity': `.${ACTIVITY_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

/** Replaces by name, because prebuild may run over its own output. */
function upsertElement<Element extends { $?: { 'android:name'?: string } }>(
  elements: Element[] = [],
  element: Element,
): Element[] {
  const name = element.$?.['android:name'];
  return [...elements.filter((other) => other.$?.['android:name'] !== name), element];
}

/**
 * Shows `policy` for the privacy-policy link of Health Connect's permission screen, as Google Play
 * requires. It replaces the plugin of react-native-health-connect, which only points that link at
 * MainActivity. A deep link would not do: MainActivity is `singleTask`, so starting it would close
 * the permission screen above it.
 */
export const withHealthConnectPolicy: ConfigPlugin<Policy> = (config, policy) =>
  withAndroidManifest(withPolicyFiles(config, policy), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.activity = upsertElement(application.activity, POLICY_ACTIVITY);
    application['activity-alias'] = upsertElement(application['activity-alias'], POLICY_ALIAS);
    return manifestConfig;
  });
