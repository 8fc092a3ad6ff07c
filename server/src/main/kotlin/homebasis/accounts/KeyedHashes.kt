package homebasis.accounts

import homebasis.settings.Settings
import jakarta.inject.Singleton
import java.util.HexFormat
import javax.crypto.Mac
import javax.crypto.spec.SecretKeySpec

/** HMACs under the server's secret. A plain hash of an eight-digit code or of an address could be reversed by trial. */
@Singleton
class KeyedHashes(settings: Settings) {
    private val key = SecretKeySpec(settings.secret, "HmacSHA256")

    /** A hash made for one [use] is worthless for any other. */
    fun of(use: String, text: String): String =
        HexFormat.of().formatHex(Mac.getInstance(key.algorithm).apply { init(key) }.doFinal("$use:$text".toByteArray()))
}
