package homebasis.settings

import io.kotest.assertions.throwables.shouldThrow
import io.kotest.core.spec.style.FunSpec
import io.kotest.engine.spec.tempdir
import io.kotest.matchers.collections.shouldBeEmpty
import io.kotest.matchers.shouldBe
import io.kotest.matchers.string.shouldNotContain
import io.kotest.matchers.string.shouldStartWith

class SettingsTest : FunSpec({
    val requiredSettings = mapOf(
        "DATABASE_URL" to "postgres://user:password@database.example/homebasis",
        "JWT_SECRET" to "x".repeat(32),
        "PUBLIC_URL" to "https://basis.example.com",
        "SMTP_URL" to "smtp://mail.example",
        "MAIL_FROM" to "Home Basis <no-reply@example.com>",
        "FILES_DIR" to tempdir().path,
    )

    for (name in requiredSettings.keys) {
        test("$name has no default") {
            shouldThrow<StartupException> { Settings(requiredSettings - name) }.message shouldStartWith "Set $name to "
        }
    }

    val invalidSettings = listOf(
        "DATABASE_URL" to "mysql://user:hunter2@database.example/homebasis",
        "DATABASE_URL" to "postgres://user:hunter2@database.example",
        "JWT_SECRET" to "x".repeat(31),
        "PUBLIC_URL" to "tracker.example",
        "PUBLIC_URL" to "https://tracker.example/app",
        "SMTP_URL" to "mail.example:587",
        "SMTP_TLS" to "false",
        "MAIL_FROM" to "nobody",
        "FILES_DIR" to "pom.xml",
        "WEB_DIR" to "src",
        "PORT" to "65536",
        "TRUSTED_PROXIES" to "proxy.example",
        "TRUSTED_PROXIES" to "10.0.0.0/33",
        "CLIENT_ATTEMPTS_PER_HOUR" to "0",
    )
    for ((name, value) in invalidSettings) {
        test("$name=$value is refused without repeating the value") {
            val message = shouldThrow<StartupException> { Settings(requiredSettings + (name to value)) }.message

            message shouldStartWith "Set $name to "
            message shouldNotContain value
        }
    }

    test("the defaults are loopback, TLS to SMTP and no trusted proxy") {
        val settings = Settings(requiredSettings)

        settings.host shouldBe "127.0.0.1"
        settings.smtp.requireTls shouldBe true
        settings.trustedProxies.shouldBeEmpty()
    }

    test("credentials in a URL are percent-decoded") {
        val url = ServiceUrl("smtp://me%40example.com:a+b%2F:c@mail.example:25", "smtp")

        url.user shouldBe "me@example.com"
        url.password shouldBe "a+b/:c"
    }

    test("a host name may contain an underscore") {
        ServiceUrl("postgres://basis_db:5433/homebasis", "postgres").host shouldBe "basis_db"
    }

    test("PUBLIC_URL is normalized to an origin") {
        val settings = Settings(requiredSettings + ("PUBLIC_URL" to "HTTPS://Basis.Example.com:443/"))

        settings.publicUrl shouldBe "https://basis.example.com"
    }
})
