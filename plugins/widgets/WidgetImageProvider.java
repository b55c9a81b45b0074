package app.verimeteo.widgetimages;

import android.content.Intent;
import android.content.pm.ApplicationInfo;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;
import com.reactnativeandroidwidget.RNWidgetImageProvider;
import java.io.FileNotFoundException;

/** Serves widget images, which show the user's places, only to the home screen and to system apps. */
public class WidgetImageProvider extends RNWidgetImageProvider {
    @Override
    public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
        String callingPackage = getCallingPackage();
        if (callingPackage != null && !isDefaultLauncher(callingPackage) && !isSystemApp(callingPackage)) {
            throw new FileNotFoundException("callingPackage must be a widget host, received " + callingPackage);
        }
        return super.openFile(uri, mode);
    }

    private boolean isDefaultLauncher(String packageName) {
        Intent homeIntent = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
        ResolveInfo launcher = getContext().getPackageManager().resolveActivity(homeIntent, PackageManager.MATCH_DEFAULT_ONLY);
        return launcher != null && packageName.equals(launcher.activityInfo.packageName);
    }

    private boolean isSystemApp(String packageName) {
        try {
            ApplicationInfo application = getContext().getPackageManager().getApplicationInfo(packageName, 0);
            return (application.flags & ApplicationInfo.FLAG_SYSTEM) != 0;
        } catch (PackageManager.NameNotFoundException error) {
            return false;
        }
    }
}
