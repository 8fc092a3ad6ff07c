package homebasis.settings

import io.netty.handler.ipfilter.IpFilterRuleType
import io.netty.handler.ipfilter.IpSubnetFilterRule
import io.netty.util.NetUtil
import jakarta.mail.internet.InternetAddress
import java.net.URI
import java.nio.file.Files
import java.nio.file.Path
import kotlin.io.path.isRegularFile
import kotlin.io.path.isWritable

private const val MIN_SECRET_BYTES = 32

/** A configuration error. The message is one sentence that tells the operator what to change. */
class StartupException(message: String) : Exception(message)

class SmtpSettings(val server: ServiceUrl, val requireTls: Boolean, val from: InternetAddress)

/** Validated environment variables. Error messages omit the values, because several contain passwords. */
class Settings(private val environment: Map<String, String>) {
    val database: ServiceUrl =
        readSetting("DATABASE_URL", "an address like postgres://user:password@host:5432/database") {
            ServiceUrl(it, "postgres", "postgresql").apply { require(path.length > 1) }
        }

    val secret: ByteArray =
        readSetting("JWT_SECRET", "at least $MIN_SECRET_BYTES random bytes (openssl rand -base64 48)") {
            it.toByteArray().apply { require(size >= MIN_SECRET_BYTES) }
        }

    val publicUrl: String =
        readSetting("PUBLIC_URL", "the app's address with no path, like https://basis.example.com") {
            parseOrigin(URI(it))
        }

    val smtp: SmtpSettings = SmtpSettings(
        server = readSetting("SMTP_URL", "an address like smtp://user:password@host:587") {
            ServiceUrl(it, "smtp", "smtps")
        },
        requireTls = readSetting(
            "SMTP_TLS",
            "on or off",
            default = "on",
            mapOf("on" to true, "off" to false)::getValue,
        ),
        from = readSetting("MAIL_FROM", "the sender of the mails, like Home Basis <no-reply@example.com>") {
            InternetAddress(it, true).run { InternetAddress(address, personal, "UTF-8") }
        },
    )

    val filesDirectory: Path = readSetting("FILES_DIR", "a directory that the server can write to") {
        Files.createDirectories(Path.of(it)).toRealPath().apply { require(isWritable()) }
    }

    val webDirectory: Path? =
        readSetting("WEB_DIR", "the directory of the built web app, which holds index.html", default = "") {
            if (it.isEmpty()) {
                null
            } else {
                Path.of(it).toRealPath().apply {
                    require(resolve("index.html").isRegularFile())
                }
            }
        }

    val host: String = readSetting("HOST", "an address to listen on", default = "127.0.0.1") { it }

    val port: Int = readSetting("PORT", "a number up to 65535", default = "8080") { it.toUShort().toInt() }

    val trustedProxies: List<IpSubnetFilterRule> =
        readSetting("TRUSTED_PROXIES", "IP addresses or ranges, like 127.0.0.1,10.0.0.0/8", default = "") {
            it.split(',').map(String::trim).filter(String::isNotEmpty).map(::parseSubnet)
        }

    val clientAttemptsPerHour: Int = readRateLimit("CLIENT_ATTEMPTS_PER_HOUR", default = 120)

    val accountRequestsPerMinute: Int = readRateLimit("ACCOUNT_REQUESTS_PER_MINUTE", default = 12_000)

    private fun readRateLimit(name: String, default: Int): Int =
        readSetting(name, "a whole number above zero", "$default") { it.toInt().apply { require(this > 0) } }

    private fun <T> readSetting(name: String, expected: String, default: String? = null, parse: (String) -> T): T =
        runCatching { parse(requireNotNull(environment[name]?.trim()?.ifEmpty { null } ?: default)) }
            .getOrElse { throw StartupException("Set $name to $expected.") }
}

/** Serializes [url] as browsers do in the Origin header. */
private fun parseOrigin(url: URI): String {
    val scheme = url.scheme.lowercase()
    val defaultPort = mapOf("http" to 80, "https" to 443).getValue(scheme)
    require(url.rawPath in setOf("", "/") && url.rawQuery == null)
    return "$scheme://${url.host.lowercase()}" + if (url.port in setOf(-1, defaultPort)) "" else ":${url.port}"
}

private fun parseSubnet(range: String): IpSubnetFilterRule {
    val address = requireNotNull(NetUtil.createInetAddressFromIpAddressString(range.substringBefore('/')))
    val prefix = range.substringAfter('/', "${address.address.size * Byte.SIZE_BITS}").toInt()
    return IpSubnetFilterRule(address, prefix, IpFilterRuleType.ACCEPT)
}
