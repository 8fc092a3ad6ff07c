package homebasis.accounts

import homebasis.settings.Settings
import jakarta.inject.Singleton
import java.util.HexFormat
import javax.crypto.Mac
import javax.crypto.spec.SecretKeySpec

/** HMAC-SHA256 keyed with JWT_SECRET. An unkeyed hash of an eight-digit code or an address could be brute-forced. */
@Singleton
class KeyedHasher(settings: Settings) {
    private val key = SecretKeySpec(settings.secret, "HmacSHA256")

    /** [domain] separates the uses of the key, so a hash from one domain is invalid in every other. */
    fun hashText(domain: String, text: String): String {
        val mac = Mac.getInstance(key.algorithm).apply { init(key) }
        return HexFormat.of().formatHex(mac.doFinal("$domain:$text".toByteArray()))
    }
}
